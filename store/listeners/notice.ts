import { MINUTE, SECOND } from '@/domain/calendar';
import type { Context } from '..';
import { noticeDismissed, noticeShown } from '../slices/notice';
import { createTimer } from './tools';

export function expireNotices({ dispatch, listen, services }: Context) {
  const timer = createTimer(services.device, () => dispatch(noticeDismissed()));
  listen({
    actionCreator: noticeShown,
    // A change to many records takes longer to look over before undoing it.
    effect: ({ payload: { undo = [] } }) =>
      timer.set(undo.length > 1 ? MINUTE : 15 * SECOND),
  });
}
