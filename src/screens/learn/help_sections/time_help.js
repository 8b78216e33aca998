import {useTranslation} from 'react-i18next';
import {BOUNDARY_MARGIN_MINUTES} from '../../../bazi/boundary_notices';
import {
  DAYLIGHT_SAVING_MINUTES,
  DAYLIGHT_SAVING_PERIODS,
} from '../../../bazi/daylight_saving';
import {MINUTES_PER_DEGREE} from '../../../bazi/equation_of_time';
import {
  JST_MERIDIAN_DEGREES,
  UNKNOWN_TIME_SUBSTITUTE,
} from '../../../bazi/solar_time';
import {formatDate} from '../../../locales/formatters';
import {Paragraph} from './help_card';
import HelpTable from './help_table';

export function TimeHelp({method: {timeCorrection}}) {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>
        {t(`method.settings.timeCorrection.${timeCorrection}.description`)}
      </Paragraph>
      {timeCorrection !== 'none' && (
        <Paragraph>
          {t('help.time.longitude', {
            meridian: JST_MERIDIAN_DEGREES,
            minutes: MINUTES_PER_DEGREE,
          })}
        </Paragraph>
      )}
      <Paragraph>
        {t('help.time.unknown', {time: UNKNOWN_TIME_SUBSTITUTE})}
      </Paragraph>
    </>
  );
}

export function DaylightSavingHelp() {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>
        {t('help.daylightSaving.rule', {minutes: DAYLIGHT_SAVING_MINUTES})}
      </Paragraph>
      <HelpTable
        headers={[
          t('help.columns.year'),
          t('help.columns.start'),
          t('help.columns.end'),
        ]}
        columnWeights={[2, 3, 3]}
        rows={DAYLIGHT_SAVING_PERIODS.map(({startDate, endDate}) => [
          formatDate(t, startDate, 'year'),
          formatDate(t, startDate, 'monthDay'),
          formatDate(t, endDate, 'monthDay'),
        ])}
      />
      <Paragraph>{t('help.daylightSaving.changeover')}</Paragraph>
    </>
  );
}

export function BoundariesHelp({method: {lateRatHour}}) {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>{t('help.boundaries.yearAndMonth')}</Paragraph>
      <Paragraph>{t('help.boundaries.dayAndHour')}</Paragraph>
      <Paragraph>
        {t(`method.settings.lateRatHour.${lateRatHour}.description`)}
      </Paragraph>
      <Paragraph>
        {t('help.boundaries.notice', {minutes: BOUNDARY_MARGIN_MINUTES})}
      </Paragraph>
    </>
  );
}
