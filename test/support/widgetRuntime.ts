import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

const root = path.join(__dirname, '../..');
const packageFile = (file) => path.join(root, 'node_modules', file);
const read = (file) => fs.readFileSync(packageFile(file), 'utf8');

/** The script that the widget extension runs, built once for each version. */
function runtimeScript() {
  const versions = ['expo-widgets', '@expo/ui'].map(
    (name) => JSON.parse(read(`${name}/package.json`)).version,
  );
  const built = `.cache/widget-runtime/${versions.join('-')}.js`;
  if (!fs.existsSync(packageFile(built))) {
    // Test files run side by side, and must never read half a script.
    const draft = packageFile(`${built}.${process.pid}`);
    fs.mkdirSync(path.dirname(draft), { recursive: true });
    execFileSync(
      process.execPath,
      [
        packageFile('expo-widgets/scripts/build-bundle.mjs'),
        root,
        '--bundle-output',
        draft,
      ],
      {
        env: {
          ...process.env,
          NODE_ENV: 'production',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
        },
      },
    );
    fs.renameSync(draft, packageFile(built));
  }
  return read(built);
}

const context = vm.createContext({});
vm.runInContext(runtimeScript(), context);
const layouts = new Map();

/** Evaluates a compiled layout as the extension does. */
export function render(layout, props, environment) {
  if (!layouts.has(layout))
    layouts.set(layout, vm.runInContext(`(${layout})`, context));
  context.__expoWidgetLayout = layouts.get(layout);
  return context.__expoWidgetRender(props, environment);
}

export const viewsIn = (node) =>
  node?.type ? [node, ...[node.props.children].flat().flatMap(viewsIn)] : [];

export const textsIn = (node) =>
  viewsIn(node).flatMap(({ props }) => props.text ?? props.title ?? []);

const intervalsOf = (kind) => (node) =>
  viewsIn(node)
    .filter(({ type, props }) => type === kind && props.timerInterval)
    .map(({ props }) => ({ ...props.timerInterval }));
export const countdownsIn = intervalsOf('TextView');
export const barsIn = intervalsOf('ProgressView');

export const modifiersIn = (node, kind) =>
  viewsIn(node)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === kind);

const drawable = read('expo-widgets/ios/Widgets/DynamicView.swift');

/** The views that the extension would leave blank. */
export const undrawableIn = (node) =>
  viewsIn(node).filter(({ type }) => !drawable.includes(`case "${type}"`));
