import { button, choose, dialog, field, saveDialog } from '../steps/office';
import { expect, test } from '../support/fixtures';

test.use({ firstRun: true, locale: 'es-MX', viewport: { width: 412, height: 915 }, hasTouch: true });

test('a new admin sets up a housing project in Spanish, on a phone, by following each next step', async ({
  page,
  site,
}) => {
  const nextStep = page.getByRole('link', { name: /^Siguiente paso/ });
  await page.goto(site.setupLink);
  await field(page, 'Nombre').fill('Olga Prieto');
  await field(page, 'Correo').fill('olga@example.test');
  await page.getByLabel('Contraseña', { exact: true }).fill('una contraseña larga');
  await button(page, 'Guardar y entrar').click();

  await page.getByRole('link', { name: 'Nueva obra' }).click();
  await field(page, 'Nombre de la obra').fill('Los Pinos');
  await choose(page, 'Moneda', 'MXN ·');
  await field(page, 'Coordenadas').fill('19.4326, -99.1332');
  await button(page, 'Crear obra').click();
  await button(page, 'Agregar lotes').click();
  await field(page, 'Primer código').fill('A-1');
  await field(page, 'Último código').fill('A-4');
  await saveDialog(page, 'Agregar');

  await nextStep.click();
  await button(page, 'Nuevo modelo').click();
  await field(page, 'Nombre').fill('Encino');
  await saveDialog(page, 'Guardar');
  await button(page, 'Agregar partida').click();
  await field(page, 'Descripción').fill('Losa de cimentación');
  await field(page, 'Cantidad').fill('20');
  await field(page, 'Precio unitario (MXN)').fill('150.50');
  await saveDialog(page, 'Agregar');
  await expect(page.getByText('Ningún lote tiene aún este modelo')).toBeVisible();
  await button(page, 'Aplicar a lotes').click();
  await button(page, 'Seleccionar todo (4)').click();
  await saveDialog(page, 'Guardar');

  await nextStep.click();
  await button(page, 'Invitar a alguien').click();
  await field(dialog(page), 'Nombre').fill('Carla Ruiz');
  await field(dialog(page), 'Correo').fill('carla@example.test');
  await button(page, 'Crear enlace').click();
  await button(page, 'Continuar').click();
  await saveDialog(page, 'Guardar');
  await expect(page.getByText('Capturista')).toBeInViewport();

  await page.getByRole('link', { name: 'Resumen' }).click();
  await expect(page.getByRole('group', { name: 'Presupuesto' })).toContainText('$12,040.00');
  await expect(nextStep).toHaveCount(0);

  await button(page, 'Cuenta').click();
  await page.getByRole('menuitem', { name: 'Cerrar sesión' }).click();
  await field(page, 'Correo').fill('olga@example.test');
  await page.getByLabel('Contraseña', { exact: true }).fill('una contraseña larga');
  await button(page, 'Iniciar sesión').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Obras');
});
