import { Router } from 'express';

export function createCampsiteEditorRouter() {
  return Router();
}
