export { expect } from '@playwright/test';
export { passTime, setClock } from './clock';
export { test } from './test';
