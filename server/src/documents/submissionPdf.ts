import { setImmediate } from 'node:timers/promises';
import type { Company } from '../modules/company/company.schemas.ts';
import type {
  FormAnswer,
  FormField,
  FormSubmissionDetail,
} from '../modules/forms/forms.schemas.ts';
import { getAnswer } from '../modules/forms/formSubmissions.rules.ts';
import type { Formats } from './formats.ts';
import { PAGE_MARGIN, type Pdf } from './pdf.ts';
import {
  flattenText,
  drawFooters,
  drawLetterhead,
  drawParagraph,
  drawRule,
  getContentWidth,
  reserveHeight,
} from './pdfLayout.ts';

const PHOTO_HEIGHT = 270;
/** A label of two lines and the first line of its answer. */
const MIN_FIELD_HEIGHT = 60;
const ANSWER_STYLE = { size: 11 };
const NOTE_STYLE = { size: 11, color: 'textSecondary' } as const;

interface SubmissionDocument {
  company: Company;
  submission: FormSubmissionDetail;
  submitterName: string;
  /** Returns a JPEG, or undefined if the photo cannot be decoded. */
  loadPhoto: (fileRef: string) => Promise<Buffer | undefined>;
}

function drawAnswer(pdf: Pdf, { type }: FormField, answer: FormAnswer, formats: Formats): void {
  if (type === 'checkbox') {
    drawParagraph(pdf, answer ? 'Yes' : 'No', ANSWER_STYLE);
  } else if (answer === null) {
    drawParagraph(pdf, 'No answer', NOTE_STYLE);
  } else if (type === 'photo') {
    drawParagraph(pdf, 'This photo can only be viewed in the app.', NOTE_STYLE);
  } else if (typeof answer === 'number') {
    drawParagraph(pdf, formats.formatNumber(answer), ANSWER_STYLE);
  } else {
    drawParagraph(
      pdf,
      type === 'date' ? formats.formatDate(String(answer)) : String(answer),
      ANSWER_STYLE,
    );
  }
}

export async function drawSubmission(
  pdf: Pdf,
  { company, submission, submitterName, loadPhoto }: SubmissionDocument,
  formats: Formats,
): Promise<void> {
  drawLetterhead(pdf, company.name, 'Form submission', formats.formatTimestamp(submission.at));
  drawParagraph(pdf, flattenText(submission.templateName), { size: 14, isBold: true });
  drawParagraph(
    pdf,
    `Filled in by ${submitterName} · Version ${submission.templateVersion}`,
    { color: 'textSecondary' },
    2,
  );
  pdf.y += 8;

  for (const field of submission.fields) {
    const answer = getAnswer(submission.values, field.key);
    const photo = field.type === 'photo' && answer ? await loadPhoto(String(answer)) : undefined;
    reserveHeight(pdf, MIN_FIELD_HEIGHT + (photo ? PHOTO_HEIGHT : 0));
    drawParagraph(pdf, flattenText(field.label), { size: 9, isBold: true, color: 'primary' }, 10);
    pdf.y += 2;
    if (photo) {
      const top = pdf.y + 2;
      pdf.image(photo, PAGE_MARGIN, top, { fit: [getContentWidth(pdf), PHOTO_HEIGHT] });
      pdf.y = top + PHOTO_HEIGHT + 2;
    } else {
      drawAnswer(pdf, field, answer, formats);
    }
    pdf.y += 8;
    drawRule(pdf);
    // Lets other requests run between fields.
    await setImmediate();
  }
  drawFooters(pdf, `${company.name} · ${submission.templateName}`);
}
