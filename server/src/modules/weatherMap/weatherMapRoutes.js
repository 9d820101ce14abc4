import { Router } from 'express';

export function createWeatherMapRouter() {
  return Router();
}
