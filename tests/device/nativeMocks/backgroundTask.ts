import { taskState } from './taskManager';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(taskName, options) {
  if (!taskState.definitions.has(taskName)) throw new Error(`Task ${taskName} is not defined`);
  taskState.registrations.set(taskName, options);
}

export async function unregisterTaskAsync(taskName) {
  taskState.registrations.delete(taskName);
}
