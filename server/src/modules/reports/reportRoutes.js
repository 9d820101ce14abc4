import { Router } from 'express';

export function createReportRouter() {
  return Router();
}
