import { Router } from 'express';

export function createAvailabilityRouter() {
  return Router();
}
