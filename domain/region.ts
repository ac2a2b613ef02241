/** The Cloud Functions region. The client's default is `us-central1`, so both sides name it. */
export const FUNCTIONS_REGION = 'asia-south1';
