import { Router } from 'express';

export function createBlockRouter() {
  return Router();
}
