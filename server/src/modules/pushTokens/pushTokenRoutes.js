import { Router } from 'express';

export function createPushTokenRouter() {
  return Router();
}
