import { expect } from '@playwright/test';
import { addDays, getLocalDate, getWeekStart } from '@punnet/domain/calendar';
import { QUESTION_COUNT } from '@punnet/domain/quiz';
import sharp from 'sharp';

import { test } from '../support/deployment';
import { OFFICE_VIEWPORT } from '../support/office';
import {
  chooseFile,
  clickButton,
  fillFields,
  openMenuItem,
  pickOption,
} from '../support/officeActions';

const ADMIN_EMAIL = 'owner@example.com';
const MEMBER_EMAIL = 'ana@example.com';
const MONDAY = getWeekStart(getLocalDate(new Date(), 'Europe/Paris'));
const PRODUCT_NUMBERS = Array.from({ length: 60 }, (_, index) => index + 1);

function createProductFile() {
  const rows = PRODUCT_NUMBERS.map(
    number => `${String(number).padStart(6, '0')},Comté ${number},cheese,kg,24.90`,
  );
  return ['code,name,department,unit,price', ...rows].join('\n');
}

/** As French Excel saves it, with the codes' leading zeros lost. */
function createFrenchOfferFile() {
  const dates = [MONDAY, addDays(MONDAY, 6)].map(date => date.split('-').reverse().join('/'));
  const rows = PRODUCT_NUMBERS.map(
    number =>
      `${number};Comté affiné ${number};${number === 7 ? '12,45' : '19,90'} €;24,90 €;${dates.join(';')};${number % 2 ? 'DIJ1' : ''}`,
  );
  const header = 'Code;Title;Price;Regular price;Valid from;Valid to;Stores';
  return ['\uFEFFOffres de la semaine;;;;;;', header, ...rows, ';;;;;;', ''].join('\r\n');
}

async function signIn(office, inbox) {
  await fillFields(office, { 'E-mail address': ADMIN_EMAIL });
  await clickButton(office, 'Send me a code');
  await fillFields(office, { 'Six-digit code': await inbox.takeSignInCode(ADMIN_EMAIL) });
  await clickButton(office, 'Sign in');
}

async function saveForm(office) {
  await clickButton(office, 'Save');
  await expect(office).not.toHaveURL(/create/);
}

async function addStore(office) {
  await clickButton(office, 'Add stores');
  await clickButton(office, 'New store');
  await fillFields(office, {
    Name: 'Dijon Halles',
    Code: 'DIJ1',
    Address: '1 rue Bannelier',
    Postcode: '21000',
    Town: 'Dijon',
    Latitude: '47.32',
    Longitude: '5.04',
  });
  await office.getByRole('group', { name: 'Monday' }).getByRole('button').click();
  await clickButton(office, 'Use Monday’s hours until Saturday');
  await saveForm(office);
}

async function addProduct(office) {
  const picture = sharp({ create: { width: 900, height: 600, channels: 3, background: 'gold' } });
  await openMenuItem(office, 'Products');
  await clickButton(office, 'New product');
  await fillFields(office, {
    Name: 'Quinces',
    Code: '4447',
    Price: '4,20',
    Unit: 'kg',
    Portion: '1 kg',
    'Portion value': '4,20',
  });
  await pickOption(office, 'Department', 'Fruit & veg');
  await chooseFile(office, 'quinces.jpg', await picture.jpeg().toBuffer());
  await expect(office.getByRole('button', { name: 'Replace picture' })).toBeVisible();
  await saveForm(office);
}

async function importSixtyRows(office, menuItem, content) {
  await openMenuItem(office, menuItem);
  await office.getByRole('heading', { name: menuItem, exact: true }).waitFor();
  await clickButton(office, 'Import');
  await chooseFile(office, 'semaine.csv', content);
  await clickButton(office, 'Import 60 rows');
  await expect(office.getByText('Imported: 60 new')).toBeVisible();
}

async function addOffer(office) {
  await openMenuItem(office, 'Offers');
  await clickButton(office, 'New offer');
  await pickOption(office, 'Product', 'Quinces');
  await fillFields(office, { 'Offer price per kg': '1,05' });
  await saveForm(office);
}

async function copyOffersToNextWeek(office) {
  await openMenuItem(office, 'This week');
  await clickButton(office, 'Plan next week');
  await clickButton(office, 'Copy last week');
  await clickButton(office, 'Copy offers');
  await expect(office.getByText('1-25 of 61')).toBeVisible();
}

async function addRecipe(office) {
  await openMenuItem(office, 'Recipes');
  await clickButton(office, 'New recipe');
  await fillFields(office, {
    Title: 'Baked quinces',
    Ingredient: 'quinces',
    Instruction: 'Bake for an hour.',
  });
  await saveForm(office);
}

async function addDraw(office) {
  await openMenuItem(office, 'Draws');
  await clickButton(office, 'New draw');
  await fillFields(office, {
    Prize: 'A copper pan',
    Opens: `${MONDAY}T00:00`,
    Closes: `${addDays(MONDAY, 7)}T12:00`,
  });
  await saveForm(office);
}

async function addQuiz(office) {
  await openMenuItem(office, 'Quizzes');
  await clickButton(office, 'New quiz');
  await fillFields(office, { Title: 'Know your quinces' });
  for (let number = 1; number <= QUESTION_COUNT; number++) {
    const question = office.getByRole('region', { name: `Question ${number}`, exact: true });
    await fillFields(question, {
      Question: `Which fruit is in crate ${number}?`,
      'Choice 1': 'Quince',
      'Choice 2': 'Apple',
      'Choice 3': 'Pear',
      'Choice 4': 'Medlar',
      Explanation: 'It is yellow and downy.',
    });
    await question.getByLabel('Answer 1 is right').check();
    await question.getByRole('combobox', { name: 'Product' }).fill('Quinces');
    await office.getByRole('option', { name: 'Quinces' }).click();
  }
  await saveForm(office);
}

async function joinInApp(app, inbox) {
  await clickButton(app, 'Skip');
  await clickButton(app, 'Create account');
  await app.getByRole('textbox', { name: 'E-mail' }).fill(MEMBER_EMAIL);
  await app.getByRole('textbox', { name: 'First name' }).fill('Ana');
  await app.getByRole('checkbox', { name: 'I accept' }).click();
  await clickButton(app, 'Send my code');
  await app
    .getByRole('textbox', { name: 'Six-digit code' })
    .fill(await inbox.takeSignInCode(MEMBER_EMAIL));
  await expect(app.getByText('Hello, Ana')).toBeVisible();
}

test('from an empty database, one person publishes a week that shows in the app', async ({
  deployment,
  context,
  page: app,
}) => {
  test.slow();
  const { officeUrl, appUrl, inbox, runCommand } = deployment;
  await runCommand(`npm run -s admin -- staff ${ADMIN_EMAIL} admin`);
  const office = await context.newPage();
  await office.setViewportSize(OFFICE_VIEWPORT);
  await office.goto(officeUrl);

  await signIn(office, inbox);
  await addStore(office);
  await addProduct(office);
  await importSixtyRows(office, 'Products', createProductFile());
  await importSixtyRows(office, 'Offers', createFrenchOfferFile());
  await addOffer(office);
  await copyOffersToNextWeek(office);
  await addRecipe(office);
  await addDraw(office);
  await addQuiz(office);

  await app.goto(appUrl);
  await joinInApp(app, inbox);
  for (const text of ['Baked quinces', 'A copper pan']) {
    await expect(app.getByText(text).first()).toBeVisible();
  }
  await app.goto(`${appUrl}offers`);
  await clickButton(app, 'Choose my store');
  await app.getByRole('radio', { name: /^Dijon Halles/ }).click();
  await expect(
    app.getByRole('button', { name: /^Comté affiné 7\b.*€12\.45.*€24\.90/ }),
  ).toBeVisible();
  const quinceOffer = app.getByRole('button', { name: /^Quinces.*€1\.05.*€4\.20/ });
  await expect(quinceOffer.locator('img')).toHaveAttribute('src', /\/media\/files\/photo-/);
  await app.goto(`${appUrl}quiz`);
  await expect(app.getByText('Know your quinces').last()).toBeVisible();
});
