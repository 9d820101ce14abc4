import { Router } from 'express';

export function createCommentRouter() {
  return Router();
}
