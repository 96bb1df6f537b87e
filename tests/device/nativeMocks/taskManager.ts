export const taskState = {
  /** Held by the JavaScript runtime. */
  definitions: new Map(),
  /** Options by task name, held by the OS. */
  registrations: new Map(),
};

export function resetTasks() {
  taskState.definitions.clear();
  taskState.registrations.clear();
}

export function defineTask(taskName, executor) {
  taskState.definitions.set(taskName, executor);
}

export async function isTaskRegisteredAsync(taskName) {
  return taskState.registrations.has(taskName);
}

export async function unregisterTaskAsync(taskName) {
  if (!taskState.registrations.delete(taskName)) throw new Error(`Task ${taskName} not found`);
}

/** Runs the task as the OS does: only while it is registered. */
export async function runTask(taskName, data: unknown = null) {
  if (!taskState.registrations.has(taskName)) return undefined;
  return taskState.definitions.get(taskName)({ data });
}
