/** The playbook of the demo depot. */
import type { CreatePlaybookPageInput } from '../../src/schemas/playbook.js';

export const DEMO_PLAYBOOK_PAGES: CreatePlaybookPageInput[] = [
  {
    section: 'Starting here',
    title: 'Your first week',
    bodyHtml: `
      <p>Welcome to the depot. Nobody expects speed in the first week. We expect you to <b>ask whenever you are unsure</b>.</p>
      <h2>Day one</h2>
      <ol>
        <li>Collect your boots, vest and locker key from the office.</li>
        <li>Walk the site with your supervisor and find both fire exits.</li>
        <li>Open <i>My role</i> and read each SOP once.</li>
      </ol>
      <h2>By Friday</h2>
      <ul>
        <li>Do each daily check twice with a colleague beside you.</li>
        <li>Submit one check on your own, with a photo.</li>
      </ul>
      <h3>Stuck?</h3>
      <p>Raise a query on the task, or <a href="tel:+12025550101">call the office</a>.</p>`,
  },
  {
    section: 'Starting here',
    title: 'Shifts, breaks and sick days',
    bodyHtml: `
      <h2>Shifts</h2>
      <ul><li><b>Early:</b> 06:00 to 14:00</li><li><b>Late:</b> 14:00 to 22:00</li></ul>
      <p>Each shift has one 30-minute break and two of 10 minutes.</p>
      <h2>If you are ill</h2>
      <p>Call your supervisor at least an hour before your shift. They will hand your tasks to someone else.</p>`,
  },
  {
    section: 'Safety',
    title: 'Site rules',
    bodyHtml: `
      <ol>
        <li>Wear your vest and safety boots beyond the yellow line.</li>
        <li>Keep to the green walkways. Make eye contact with a driver before you cross.</li>
        <li>Never use a phone while you drive. Stop and switch off first.</li>
        <li>Anyone may stop a job that looks unsafe.</li>
      </ol>`,
  },
  {
    section: 'Safety',
    title: 'When the fire alarm sounds',
    bodyHtml: `
      <p><b>Leave at once by the nearest exit.</b> Lower your forks and park clear of the doors.</p>
      <p>Go to the assembly point by the main gate, and stay until your name has been called.</p>
      <h2>Weekly test</h2>
      <p>The alarm rings for ten seconds every Wednesday at 10:00.</p>`,
  },
  {
    section: 'Customers',
    title: 'Late, short or damaged deliveries',
    bodyHtml: `
      <h2>Running late</h2>
      <p>Call the customer as soon as you expect to miss their slot by more than 15 minutes.</p>
      <h2>Short or damaged</h2>
      <p>Apologise, photograph it and write it on the note. The <a href="mailto:office@example.com">office</a> arranges the replacement.</p>`,
  },
];
