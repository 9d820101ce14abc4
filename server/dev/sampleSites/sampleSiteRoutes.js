import { Router } from 'express';

export function createSampleSiteRouter() {
  return Router();
}
