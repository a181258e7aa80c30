import type { Gender } from '@floodlit/league/accounts';
import { forEachPaced } from '../../platform/pacing';
import type { MemberRecord } from '../../records/members/reading';
import { quoted, type Findings } from './findings';
import { hasSameFirstName, personKey } from './names';

interface Entry {
  row: number;
  email: string;
  name?: string;
  gender?: Gender;
  member_no?: string;
}

/** Whether a row that has this member's address is about somebody else, who shares the mailbox. */
function isSomeoneElse({ name, gender, member_no }: Entry, holder: MemberRecord) {
  if (!name || name === holder.name || member_no === holder.memberNo) return false;
  if (personKey(name) === personKey(holder.name)) return false;
  return !hasSameFirstName(name, holder.name) || Boolean(gender && holder.gender && gender !== holder.gender);
}

/** Gives a function from each of a file's entries to the member whom it is about, or undefined for a new one. */
export async function memberMatcher(entries: Entry[], known: MemberRecord[], findings: Findings) {
  const byEmail = new Map(known.map((member) => [member.email, member]));
  const byNumber = new Map(known.map((member) => [member.memberNo, member]));
  const addresses = new Set(entries.map(({ email }) => email));
  // Someone whom the file also lists under their own address is plainly another person.
  const unlisted = new Map<string, MemberRecord[]>();
  await forEachPaced(known, (member) => {
    const key = addresses.has(member.email) ? '' : personKey(member.name);
    if (key) unlisted.set(key, [...(unlisted.get(key) ?? []), member]);
  });
  const [emailOnce, numberOnce, memberOnce] = [
    findings.onlyOnce('email'),
    findings.onlyOnce('member_no'),
    findings.onlyOnce('name'),
  ];

  function askAboutNamesakes({ row, name, email }: Entry, namesakes: MemberRecord[]) {
    const detail = `${name} is already a member, as ${namesakes.map((each) => each.email).join(' and ')}.`;
    return findings.ask(
      {
        id: `lookalikes:${email}`,
        title: `Is ${email} a new address, or another person?`,
        detail,
        options: [
          ...namesakes.map((each) => ({
            value: namesakes.length === 1 ? 'same' : each.id,
            label: `A new address, in place of ${each.email}`,
          })),
          { value: 'different', label: `Another ${name}` },
        ],
      },
      { row, column: 'email', cause: `${detail} Say whether this is a new address or another person.` },
    );
  }

  return (entry: Entry) => {
    const { row, name, email, member_no } = entry;
    const isFirst = emailOnce(row, email);
    if (member_no) numberOnce(row, member_no);

    let member = byEmail.get(email);
    if (member && isFirst && isSomeoneElse(entry, member)) {
      const cause = `${quoted(email)} is ${member.name}’s address, so ${name} needs another. To rename ${member.name}, edit the member, or give their member_no.`;
      findings.problem(row, 'email', cause);
    }
    const namesakes = !member && name && unlisted.get(personKey(name));
    if (namesakes) {
      const answer = askAboutNamesakes(entry, namesakes);
      if (!answer) return undefined;
      member = namesakes.find(({ id }) => answer === 'same' || answer === id);
      if (member) memberOnce(row, member.id, member.name);
    }
    const holder = member_no && byNumber.get(member_no);
    if (holder && holder !== member) {
      findings.problem(row, 'member_no', `${quoted(member_no)} belongs to ${holder.name} (${holder.email}).`);
    }
    return member;
  };
}
