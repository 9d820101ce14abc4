import { Router } from 'express';

export function createBookingFeedRouter() {
  return Router();
}
