import { Router } from 'express';

export function createInboxRouter() {
  return Router();
}
