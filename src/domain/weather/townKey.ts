import { fold } from '../text/fold';

/** A town's name as it is searched, so that "St. Louis" is "st louis" and Нью-Йорк is "нью йорк". */
export function townKey(name: string): string {
  return fold(name.replace(/[-–.,()/|]/g, ' ').replace(/['‘’ʻʼ`]/g, ''));
}
