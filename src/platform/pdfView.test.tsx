import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from './pdfView';

jest.mock('react-native-pdf', () =>
  require('../../test/fakes/createFakeView').createFakeView('pdf'),
);

function renderPdf() {
  const props = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfView uri="file:///data/a.pdf" {...props} />);
  return { ...props, pdf: screen.getByTestId('pdf') };
}

it('turns off the default of trusting every certificate', () => {
  expect(renderPdf().pdf).toHaveProp('trustAllCerts', false);
});

it('reports the page count once the file has loaded', () => {
  const { pdf, onPageChange } = renderPdf();

  fireEvent(pdf, 'loadComplete', 3);

  expect(onPageChange).toHaveBeenCalledWith(1, 3);
});

it('reports a file that cannot be read', () => {
  const { pdf, onError } = renderPdf();

  pdf.props.onError(new Error('Password required'));

  expect(onError).toHaveBeenCalled();
});
