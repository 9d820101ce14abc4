export async function seedReviewQueues() {}
