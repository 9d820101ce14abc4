import { Router } from 'express';

export function createCorrectionRouter() {
  return Router();
}
