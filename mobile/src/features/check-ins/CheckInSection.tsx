import { useState, type ReactNode } from 'react';
import { QueryState } from '@/design/components/QueryState';
import { TabScrollView } from '@/design/components/TabScrollView';
import { getMonthEnd, getMonthStart, type LocalDate } from '@/domain/dates';
import { countDaysSinceInjection } from '@/domain/symptomStatistics';
import { useLocale } from '@/providers/LocaleProvider';
import { useCheckInHistory, type CheckInHistory } from '@/queries/checkIns';
import { CheckInCalendar } from './CheckInCalendar';
import { CheckInDayCard } from './CheckInDayCard';
import { LevelCharts } from './LevelCharts';
import { SymptomGridCard } from './SymptomGridCard';

/** The symptom grid covers the displayed month and those before it, so that each cell counts several weeks. */
const HISTORY_MONTH_COUNT = 3;

export function CheckInSection(): ReactNode {
  const { today } = useLocale();
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const selectedDate = pickedDate ?? today;
  const month = { startDate: getMonthStart(selectedDate), endDate: getMonthEnd(selectedDate) };
  const historyQuery = useCheckInHistory({
    ...month,
    startDate: getMonthStart(selectedDate, 1 - HISTORY_MONTH_COUNT),
  });

  function renderHistory(history: CheckInHistory): ReactNode {
    const checkIns = history.checkIns.filter(({ date }) => date >= month.startDate && date <= month.endDate);
    return (
      <>
        <CheckInCalendar
          selectedDate={selectedDate}
          checkIns={checkIns}
          injectionDates={history.injectionDates}
          onSelect={setPickedDate}
        />
        <CheckInDayCard
          date={selectedDate}
          checkIn={checkIns.find(({ date }) => date === selectedDate)}
          daysSinceInjection={countDaysSinceInjection(selectedDate, history.injectionDates)}
        />
        <LevelCharts month={month} checkIns={checkIns} injectionDates={history.injectionDates} />
        <SymptomGridCard history={history} />
      </>
    );
  }

  return (
    <TabScrollView>
      <QueryState query={historyQuery}>{renderHistory}</QueryState>
    </TabScrollView>
  );
}
