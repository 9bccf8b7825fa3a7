import { browserCapturePermission } from '../capture-permission';

// In a browser, the library answers "granted" without asking.
export const createSpeechPermission = () => browserCapturePermission('microphone');
