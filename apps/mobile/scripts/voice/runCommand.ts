import { execFile } from 'node:child_process';

/** Runs `command` in directory `cwd` with `input` on standard input, and returns its output. */
export function runCommand(
  command: string,
  args: string[],
  cwd: string,
  input = '',
): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = execFile(command, args, { cwd }, (error, stdout, stderr) => {
      if (!error) resolve(stdout);
      else if (error.code === 'ENOENT') {
        reject(new Error(`${command} is not installed. docs/voice.md lists the packages.`));
      } else reject(new Error(`${command} exited with code ${error.code}: ${stderr.trim()}`));
    });
    // A command that exits without reading its input closes the pipe; its exit code is reported.
    child.stdin?.on('error', () => undefined).end(input);
  });
}
