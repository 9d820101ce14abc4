import { Router } from 'express';

export function createAlertControlRouter() {
  return Router();
}
