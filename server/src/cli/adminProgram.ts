import { Command } from 'commander';
import type { AdminContext } from './adminContext.js';
import { createAccessCommands } from './commands/accessCommands.js';
import { createCompanyCommands } from './commands/companyCommands.js';
import { createDriverCommands } from './commands/driverCommands.js';
import { createOfficerCommands } from './commands/officerCommands.js';
import { createVehicleCommands } from './commands/vehicleCommands.js';

export function createAdminProgram(context: AdminContext): Command {
  const program = new Command('npm run admin --')
    .description('Manages the companies and rosters in DATABASE_URL.')
    .helpCommand(false)
    .addHelpText('after', '\nAdd --help to a command to see its options.');

  const commandsByHeading = {
    'Companies:': createCompanyCommands(context),
    'Drivers:': createDriverCommands(context),
    'Vehicles:': createVehicleCommands(context),
    'Officers:': createOfficerCommands(context),
    'Access:': createAccessCommands(context),
  };
  for (const [heading, commands] of Object.entries(commandsByHeading)) {
    for (const command of commands)
      program.addCommand(command.helpGroup(heading));
  }
  return program;
}
