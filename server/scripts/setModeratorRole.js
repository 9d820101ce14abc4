import { systemClock } from '../src/adapters/systemClock.js';
import { readConfig } from '../src/config.js';
import { withDatabase } from '../src/database/connection.js';
import { assertMigrated } from '../src/database/migrations.js';
import { OperatorError } from '../src/errors.js';
import { createUserService } from '../src/modules/users/userService.js';
import { runCommand } from '../src/runCommand.js';

const ROLES_BY_COMMAND = new Map([
  ['grant', 'moderator'],
  ['revoke', 'member'],
]);

await runCommand(async () => {
  const [command, nickname, ...extraArguments] = process.argv.slice(2);
  const role = ROLES_BY_COMMAND.get(command);
  if (!role || !nickname || extraArguments.length > 0) {
    throw new OperatorError(
      'Usage: npm run moderator -- grant|revoke NICKNAME (quote a nickname that has spaces)',
    );
  }

  await withDatabase(readConfig().databaseUrl, async (database) => {
    await assertMigrated(database);
    const userService = createUserService({ database, clock: systemClock });
    const user = await userService.findUserByNickname(nickname);
    if (!user) throw new OperatorError(`No user has the nickname "${nickname}".`);
    await userService.setRole(user.id, role);
    console.log(`${user.nickname} has the role ${role}.`);
  });
});
