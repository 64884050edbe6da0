import { defineBackgroundTask } from '../services/background';
import { refreshNews } from './refresh';

/** The system allows about 15 seconds in all, and placing and alerts need some of them. */
const BACKGROUND_TIMEOUT_MS = 8000;

defineBackgroundTask(async () => (await refreshNews({ timeoutMs: BACKGROUND_TIMEOUT_MS })).saved > 0);
