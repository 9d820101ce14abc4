import { Router } from 'express';

export function createChecklistRouter() {
  return Router();
}
