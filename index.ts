import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { catchUp } from '@/app/catchUp';
import { beginOpening } from '@/app/openJournal';
import { defineBackgroundWork } from '@/platform/background';
import { clearLeftoversSoon } from '@/platform/leftovers';
import { followZoneChanges } from '@/platform/zone';

beginOpening();
defineBackgroundWork(catchUp);
followZoneChanges();
clearLeftoversSoon();
registerRootComponent(App);
