import { requireOptionalNativeModule } from 'expo';
import type { UsageSource } from './UsageSource';

/** The Kotlin module in modules/usage-access. Null everywhere but Android. */
export function openUsageSource(): UsageSource | null {
  return requireOptionalNativeModule<UsageSource>('UsageAccess');
}
