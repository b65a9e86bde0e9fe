const en = {
  offline: 'No connection. Try again when you have signal.',
  unreachable: 'The server could not be reached. Check your signal and try again.',
  timeout: 'The server took too long to answer. Try again with a better signal.',
  cancelled: 'You cancelled the send. Photos already uploaded will not be sent again.',
  unexpected_reply:
    'Something other than the server answered. If this Wi-Fi has a login page, sign in to it or use mobile data.',
  interrupted: 'The app closed while sending. Retry to carry on from where it stopped.',
  photo_lost: 'A photo is no longer on this phone. Remove it from the session and retry.',
  photo_damaged: 'A photo arrived damaged. Retry to upload it again.',
  nothing_to_send: 'This session records no progress. Edit it to add some, or discard it.',
  not_ready: 'This session is a draft again, or was discarded. A draft is sent with Finish.',
  earlier_version_reviewed:
    'An earlier version reached the server and has been reviewed. What it did not cover is kept as a separate session: check it and send it.',
  later_send_stored: 'The server holds a later version of this session. Discard this copy to see it.',
  lost_by_server: 'The server no longer has this session. Send it again.',
  phone_storage: 'This phone could not read or save its data. Free some space and try again.',
  invalid_credentials: 'Wrong email or password.',
  wrong_password: 'The current password is wrong.',
  refresh_refused: 'Sign in again to carry on. Your work is kept.',
  forbidden: 'Your role in this project no longer allows this. Ask your administrator.',
  not_found: 'You no longer have access to this project or property. Ask your administrator.',
  project_archived:
    'This project is archived and takes no more progress. Ask your administrator to reopen it.',
  entries_outdated: 'The budget changed after this capture. Drop the flagged entries, then send it.',
  invalid_value: 'A value does not fit its item. Edit the session or drop the flagged entry.',
  position_refused:
    'The server did not accept a recorded position as on site. Drop what is flagged, or capture it again at the site.',
  invalid_photo: 'The server could not read a photo. Remove it from the session and retry.',
  photos_missing: 'Some photos did not reach the server. Retry to upload them.',
  too_large: 'It is larger than the server accepts. Ask your administrator.',
  too_many_requests: 'Too many attempts. Wait a minute and try again.',
  too_many_uploads: 'Too many of your photos are waiting for their session. Send your other sessions first.',
  disk_full: 'The server has run out of space. Tell your administrator, then try again.',
  database_unavailable: 'The server is not available right now. Try again in a few minutes.',
  internal: 'The server failed. Try again in a few minutes.',
  other: 'The server refused it. Give your administrator this code: %{code}.',
};

const es: typeof en = {
  offline: 'Sin conexión. Reintenta cuando tengas señal.',
  unreachable: 'No se pudo contactar al servidor. Revisa tu señal y reintenta.',
  timeout: 'El servidor tardó demasiado en responder. Reintenta con mejor señal.',
  cancelled: 'Cancelaste el envío. Las fotos ya subidas no se enviarán otra vez.',
  unexpected_reply:
    'Respondió algo que no es el servidor. Si esta red wifi pide iniciar sesión, hazlo o usa datos móviles.',
  interrupted: 'La app se cerró durante el envío. Reintenta para continuar donde quedó.',
  photo_lost: 'Una foto ya no está en este teléfono. Quítala de la sesión y reintenta.',
  photo_damaged: 'Una foto llegó dañada. Reintenta para subirla de nuevo.',
  nothing_to_send: 'Esta sesión no registra avance. Edítala para agregarlo o descártala.',
  not_ready: 'Esta sesión volvió a ser borrador o se descartó. Un borrador se envía con Finalizar.',
  earlier_version_reviewed:
    'Una versión anterior llegó al servidor y ya fue revisada. Lo que no cubría quedó en una sesión aparte: revísala y envíala.',
  later_send_stored:
    'El servidor tiene una versión posterior de esta sesión. Descarta esta copia para verla.',
  lost_by_server: 'El servidor ya no tiene esta sesión. Envíala de nuevo.',
  phone_storage: 'El teléfono no pudo leer o guardar sus datos. Libera espacio y reintenta.',
  invalid_credentials: 'Correo o contraseña incorrectos.',
  wrong_password: 'La contraseña actual es incorrecta.',
  refresh_refused: 'Inicia sesión de nuevo para continuar. Tu trabajo está guardado.',
  forbidden: 'Tu rol en esta obra ya no lo permite. Consulta a tu administrador.',
  not_found: 'Ya no tienes acceso a esta obra o propiedad. Consulta a tu administrador.',
  project_archived:
    'Esta obra está archivada y no recibe más avances. Pide a tu administrador que la reabra.',
  entries_outdated: 'El presupuesto cambió después de esta captura. Quita las partidas marcadas y envíala.',
  invalid_value: 'Un valor no corresponde a su partida. Edita la sesión o quita la partida marcada.',
  position_refused:
    'El servidor no aceptó una ubicación como dentro de la obra. Quita lo marcado o captúralo de nuevo en la obra.',
  invalid_photo: 'El servidor no pudo leer una foto. Quítala de la sesión y reintenta.',
  photos_missing: 'Algunas fotos no llegaron al servidor. Reintenta para subirlas.',
  too_large: 'Supera el tamaño que acepta el servidor. Consulta a tu administrador.',
  too_many_requests: 'Demasiados intentos. Espera un minuto y reintenta.',
  too_many_uploads: 'Demasiadas fotos tuyas esperan su sesión. Envía primero tus otras sesiones.',
  disk_full: 'El servidor se quedó sin espacio. Avisa a tu administrador y reintenta.',
  database_unavailable: 'El servidor no está disponible por ahora. Reintenta en unos minutos.',
  internal: 'El servidor falló. Reintenta en unos minutos.',
  other: 'El servidor lo rechazó. Da este código a tu administrador: %{code}.',
};

export const problems = { en, es };
