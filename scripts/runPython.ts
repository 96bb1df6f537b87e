/** Runs a program of the server's virtual environment in server/, with the variables of .env. */
import { runCommand } from './support/processes';
import { buildPythonCommand } from './support/python';
import { runScript } from './support/script';

runScript(async () => {
  const [program = 'python', ...args] = process.argv.slice(2);
  await runCommand(buildPythonCommand(program, args));
});
