import { firstScriptOf, MAX_FIRST_SCRIPT } from '@/bench/browser/firstScript';
import { kB } from '@/bench/report';

/** Fails if a web build fetches too much script before Today shows. */
async function checkSize(folder = 'dist') {
  const bytes = await firstScriptOf(folder);
  const text = `Script before Today: ${kB(bytes)} gzip; the limit is ${kB(MAX_FIRST_SCRIPT)}.`;
  if (bytes > MAX_FIRST_SCRIPT) throw new Error(text);
  console.log(text);
}

checkSize(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
