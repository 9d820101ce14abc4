import { Router } from 'express';

export function createAlertRouter() {
  return Router();
}
