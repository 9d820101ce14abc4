import { Router } from 'express';

export function createPostRouter() {
  return Router();
}
