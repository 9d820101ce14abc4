import { Router } from 'express';

export function createAccountDeletionRouter() {
  return Router();
}
