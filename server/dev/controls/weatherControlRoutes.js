import { Router } from 'express';

export function createWeatherControlRouter() {
  return Router();
}
