const untouched = () => ({
  timelines: {},
  reloads: 0,
  activities: [],
  started: 0,
  updates: 0,
  activitiesEnabled: true,
});

/** Stands in for the native half of expo-widgets. */
export const widgetKit = {
  ...untouched(),
  layouts: {},
  reset() {
    Object.assign(this, untouched());
  },
};

class Widget {
  constructor(name, layout) {
    this.name = name;
    widgetKit.layouts[name] = layout;
  }
  updateTimeline(entries) {
    JSON.stringify(entries, (key, value) => {
      if (value === null || value === undefined)
        throw new Error(`UserDefaults can't hold an empty ${key}`);
      return value;
    });
    widgetKit.timelines[this.name] = entries;
    widgetKit.reloads++;
  }
}

function contentOf(props, staleAt) {
  const state = JSON.stringify({ name: 'ShiftActivity', props });
  if (new TextEncoder().encode(state).length > 4000)
    throw new Error('Over 4 KB');
  return { props: JSON.parse(props), staleAt };
}

class LiveActivityFactory {
  constructor(name, layout) {
    widgetKit.layouts[name] = layout;
  }
  getInstances = () => widgetKit.activities;
  start(props, url, staleAt) {
    if (!widgetKit.activitiesEnabled) throw new Error('Not supported');
    const id = `activity-${++widgetKit.started}`;
    const activity = {
      url,
      ...contentOf(props, staleAt),
      getId: () => id,
      async update(...content) {
        Object.assign(activity, contentOf(...content));
        widgetKit.updates++;
      },
      async end(policy) {
        activity.dismissal = policy;
        widgetKit.activities = widgetKit.activities.filter(
          (other) => other !== activity,
        );
      },
    };
    widgetKit.activities = [...widgetKit.activities, activity];
    return activity;
  }
}

/** The `expo` package with this stand-in among its native modules. */
export function expoWithWidgetKit() {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    name === 'ExpoWidgets'
      ? { Widget, LiveActivityFactory }
      : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
}
