import { screen } from '@testing-library/react-native';
import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import { createSampleRecord } from '../../dev/sample-notebooks';

// The fourth shrine of 四国, 土佐神社, has no record.
export const SHIKOKU_NOTEBOOK = putRows(EMPTY_NOTEBOOK, {
  records: [
    createSampleRecord('awa-oasahiko', { seal: true }),
    createSampleRecord('sanuki-tamura', { visited: true }),
    createSampleRecord('iyo-oyamazumi', { wanted: true }),
  ],
});

export const listPinIds = () => screen.queryAllByTestId(/^pin-/).map((pin) => pin.props.testID as string);

export const expectShrineDetail = async (reading: string) => expect(await screen.findByText(reading)).toBeOnTheScreen();
