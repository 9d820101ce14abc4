import { Router } from 'express';

export function createBaseMapRouter() {
  return Router();
}
