import ICAL from 'ical.js';

/** Fetches a feed as a calendar does, and reads it with a parser that shares no code with the server. */
export async function fetchCalendar(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The feed gave ${response.status}.`);
  const text = await response.text();
  const calendar = ICAL.Component.fromString(text);
  const entries = calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, location, description, sequence, startDate, duration } = new ICAL.Event(component);
    return {
      ...{ uid, summary, location, description, sequence },
      start: startDate.toJSDate().toISOString(),
      minutes: duration.toSeconds() / 60,
      status: component.getFirstPropertyValue('status'),
      url: component.getFirstPropertyValue('url'),
      alarms: component
        .getAllSubcomponents('valarm')
        .map((alarm) => String(alarm.getFirstPropertyValue('trigger'))),
    };
  });
  return { headers: Object.fromEntries(response.headers), text, entries };
}
