import type { ReactElement } from 'react';
import {
  SAMPLE_COMPANIES,
  type CompanyDefinition,
  type DriverDefinition,
} from '../../seed/sampleCompanies';
import { CopyButton } from '../controls/CopyButton';
import { PanelCard } from '../controls/PanelCard';
import { PanelRow } from '../controls/PanelRow';

function describeLogin(
  company: CompanyDefinition,
  driver: DriverDefinition,
): string {
  if (driver.historyDayCount) return 'With history';
  return company.allowGalleryPhoto ? 'With gallery' : 'New driver';
}

export function TestLoginsCard(): ReactElement {
  return (
    <PanelCard title="Test logins" icon="account-key-outline">
      {SAMPLE_COMPANIES.flatMap(company =>
        company.drivers.map(driver => (
          <PanelRow
            key={driver.email}
            title={driver.displayName}
            detail={describeLogin(company, driver)}
          >
            <div className="login">
              <CopyButton text={company.code} />
              <CopyButton text={driver.email} />
            </div>
          </PanelRow>
        )),
      )}
    </PanelCard>
  );
}
