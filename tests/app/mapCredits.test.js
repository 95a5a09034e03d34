import { fireEvent, render, screen } from '@testing-library/react-native';
import MapCredits from '../../src/components/map/MapCredits';
import { phone } from '../support/phone';

jest.mock('../../assets/mapbox-logo.png', () => 1, { virtual: true });

test("Mapbox's logo joins the credits once its file is there, and links to Mapbox", () => {
  render(<MapCredits />);
  expect(screen.getAllByRole('link')).toHaveLength(4);
  fireEvent.press(screen.getByLabelText('Mapbox'));
  expect(phone.opened).toEqual(['https://www.mapbox.com/']);
});
