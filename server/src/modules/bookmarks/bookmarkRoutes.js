import { Router } from 'express';

export function createBookmarkRouter() {
  return Router();
}
