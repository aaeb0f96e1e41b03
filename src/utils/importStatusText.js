// Each `pastImport` is an entry of useImports.
import { formatCount, formatInteger } from '../../functions/domain/formatting';

const WAITING_ICON = 'cloud-offline-outline';

export function describeUndo({ removableCount, keptCount }) {
  const removalText = `This removes ${formatCount(removableCount, 'session')} from your log.`;
  if (keptCount === 0) return removalText;
  const keptText =
    keptCount === 1
      ? '1 stays, because it was edited or has a coach note.'
      : `${formatInteger(keptCount)} stay, because they were edited or have a coach note.`;
  return `${removalText} ${keptText}`;
}

/**
 * Returns { icon, message }, with a `progress` from 0 to 1 during an upload. Returns null if only
 * failed sessions are left to sync.
 */
export function describeImportStatus(pastImport, { isOnline, isUnreachable }) {
  const { sessionCount, failedCount, pendingUploadCount, pendingRemovalCount } = pastImport;
  const isWaiting = !isOnline || isUnreachable;
  const cause = isOnline ? 'Can’t reach Matside.' : 'Offline.';

  if (pendingRemovalCount > 0) {
    const countText = formatInteger(pendingRemovalCount);
    return {
      icon: isWaiting ? WAITING_ICON : 'cloud-outline',
      message: isWaiting
        ? `${cause} Undone on this phone, with ${countText} still to remove from your account.`
        : `Removing from your account: ${countText} to go`,
    };
  }
  if (pendingUploadCount > 0) {
    const uploadedCount = Math.max(0, sessionCount - failedCount - pendingUploadCount);
    const countText = `${formatInteger(uploadedCount)} of ${formatInteger(sessionCount)} synced.`;
    return {
      icon: isWaiting ? WAITING_ICON : 'cloud-outline',
      message: isWaiting
        ? `${countText} ${cause} The import is safe on this phone, and syncs when it can.`
        : `${countText} It carries on while Matside is open.`,
      progress: uploadedCount / sessionCount,
    };
  }
  if (failedCount > 0) return null;
  return { icon: 'cloud-done-outline', message: 'In your log, and synced' };
}
