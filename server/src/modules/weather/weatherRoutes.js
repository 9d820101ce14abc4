import { Router } from 'express';

export function createWeatherRouter() {
  return Router();
}
