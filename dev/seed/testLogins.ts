import { sampleMembers } from './sampleMembers';

const NAME_COLUMN_WIDTH = 20;

export function formatTestLogins(): string {
  const rows = sampleMembers
    .filter((member) => member.loginDescription !== undefined)
    .map(({ memberNo, firstName, lastName, loginDescription }) => {
      const fullName = `${firstName} ${lastName}`;
      return `  ${memberNo}  ${fullName.padEnd(NAME_COLUMN_WIDTH)}${loginDescription}`;
    });
  return ['Test logins. Enter the member number under Profile > Sign in; the code is printed here.', ...rows].join(
    '\n',
  );
}
