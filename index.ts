import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { catchUp } from '@/app/catchUp';
import { defineBackgroundWork } from '@/platform/background';
import { followZoneChanges } from '@/platform/zone';

defineBackgroundWork(catchUp);
followZoneChanges();
registerRootComponent(App);
