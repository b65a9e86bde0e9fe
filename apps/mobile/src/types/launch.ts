/** Why the app cannot be shown. */
export type LaunchObstacle = 'otherTab' | 'insecurePage' | 'failed' | 'crashed';
