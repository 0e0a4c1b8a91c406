export default {
  network_error: "Le serveur n’a pas répondu. Vérifiez votre connexion, puis réessayez.",
  validation_failed: "Une valeur n’est pas valide. Corrigez-la, puis réessayez.",
  unauthorized: "Votre session avait expiré : rien n’a été fait. Réessayez après la reconnexion.",
  forbidden: "Cette action est réservée aux administrateurs.",
  not_found: "Cet élément n’existe pas ou a été supprimé.",
  payload_too_large:
    "L’envoi est trop lourd. Choisissez un fichier plus léger ou raccourcissez le texte.",
  rate_limited: "Trop de tentatives. Réessayez dans {{minuteCount}} min.",
  internal_error:
    "Une erreur est survenue. Réessayez, et prévenez l’équipe technique si elle persiste.",
  service_unavailable: "Le service est indisponible. Réessayez dans un instant.",
  invalid_credentials: "L’adresse e-mail ou le mot de passe est incorrect.",
  invalid_token: "Ce lien a expiré ou a déjà servi.",
  email_taken: "Cette adresse e-mail a déjà un compte.",
  last_administrator: "L’équipe doit garder un administrateur actif. Nommez-en d’abord un autre.",
  invalid_webhook_url:
    "Saisissez une adresse publique en https://, sans identifiant ni mot de passe.",
  unknown_webhook_host: "Ce nom de domaine est introuvable. Vérifiez son orthographe.",
  invalid_status: "L’état a changé entre-temps. Vérifiez la page mise à jour avant de continuer.",
  phone_taken: "Un autre livreur utilise déjà ce numéro.",
  already_claimed: "Un collègue a déjà pris ce retrait en charge. Ne le payez pas.",
  not_claimant: "Seule la personne qui a pris ce retrait en charge peut le régler.",
  already_settled: "Ce retrait est déjà payé ou en échec.",
  nothing_to_export:
    "Rien à exporter. Prenez d’abord des retraits en charge : chacun ne s’exporte qu’une fois.",
  balance_not_closable:
    "Un retrait de clôture ne concerne qu’un solde inférieur au minimum de retrait.",
  invalid_phone: "Ce n’est pas un numéro de mobile guinéen.",
  invalid_image: "Ce fichier n’est pas une photo lisible. Choisissez une image JPEG ou PNG.",
  licence_expired: "Ce permis a expiré.",
  open_withdrawal: "Ce livreur a déjà un retrait en cours.",
  delivery_active: "Ce livreur a une course en cours.",
  fields: {
    required: "Renseignez ce champ.",
    invalid: "Cette valeur n’est pas valide.",
    too_long: "Ce texte est trop long.",
    max_length: "Limitez-vous à {{maxLength}} caractères.",
    invalid_email: "Saisissez une adresse comme nom@exemple.com.",
    invalid_phone: "$t(errors.invalid_phone)",
    licence_expired: "$t(errors.licence_expired)",
  },
};
