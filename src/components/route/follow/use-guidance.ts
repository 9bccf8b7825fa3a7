import { useEffect, useEffectEvent, useRef } from 'react';
import { useText } from '@/hooks/use-text';
import type { Course } from '@/lib/route/course';
import type { Hazard } from '@/lib/route/verdict';
import { useServices } from '@/services/context';
import type { AlertKind } from '@/services/vibration/types';
import { useFollow } from '@/store/use-follow';
import { useSoundFocus } from '@/store/use-sound-focus';
import { useFollowText } from './use-follow-text';

/** Returns a function that sends a message by vibration, to the screen reader and by speech. */
function useAlert() {
  const { t, language } = useText();
  const { announce, audio, handsFree } = useServices();
  const speechEnabled = useFollow((state) => state.speechEnabled);
  const takeSoundFocus = useSoundFocus((state) => state.take);

  async function speak(text: string) {
    const releaseFocus = takeSoundFocus(handsFree.stopSpeech);
    // iOS speaks through the app's audio session, whose default category the silent switch mutes.
    await audio.restoreSession();
    await handsFree.speak(text, language);
    releaseFocus();
  }

  return (kind: AlertKind, message: string) => {
    // Speech engines read "30 m" as a letter or as minutes.
    const text = message.replace(/(\d+) m\b/g, (_, metres) => t('follow.metres', { metres }));
    handsFree.vibrate(kind);
    announce(text);
    if (speechEnabled) void speak(text);
  };
}

/** While `isActive`, tracks the position and holds a wake lock. Alerts once per hazard and per status change. */
export function useGuidance(course: Course, hazards: Hazard[], isActive: boolean): void {
  const { handsFree } = useServices();
  const { describeStatus, describeWarning } = useFollowText();
  const sendAlert = useAlert();
  const { status, progress, startTracking, resetProgress } = useFollow((state) => state);
  const previousStatus = useRef(status);

  const alertWarnings = useEffectEvent((warnings: Hazard[], atM: number) =>
    sendAlert('warning', warnings.map((hazard) => describeWarning(hazard, atM)).join(' ')),
  );
  const alertStatus = useEffectEvent(() => {
    const { title, hint } = describeStatus(status, progress.offM);
    sendAlert('status', `${title}. ${hint}`);
  });

  useEffect(() => {
    if (isActive) return handsFree.acquireWakeLock();
  }, [isActive, handsFree]);

  useEffect(() => {
    if (isActive) return startTracking(course, hazards, (warnings, atM) => alertWarnings(warnings, atM));
  }, [isActive, startTracking, course, hazards]);

  // Progress belongs to one course, so it is reset when `course` changes and on unmount.
  useEffect(() => resetProgress, [resetProgress, course]);

  useEffect(() => {
    if (previousStatus.current !== status) alertStatus();
    previousStatus.current = status;
  }, [status]);
}
