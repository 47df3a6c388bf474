export default {
  backup: {
    exportTitle: "Sauvegarder",
    exportBody: "Enregistre articles, images, ventes, réservations, dépenses et réglages dans un seul fichier.",
    private:
      "Gardez ce fichier privé. Il contient vos ventes et la clé de votre page de réservation et de vos crédits.",
    export: "Exporter la sauvegarde",
    exporting: "Création de la sauvegarde…",
    restoreTitle: "Restaurer",
    restoreBody:
      "Remplace toutes les données de cet appareil par celles d’un fichier, après vérification et confirmation.",
    restore: "Restaurer depuis un fichier",
    checking: "Vérification du fichier…",
    restoring: "Restauration…",
    restored: "La sauvegarde a été restaurée.",
    unchanged: "Vos données actuelles sont intactes.",
    confirm: {
      title: "Remplacer toutes les données\u00a0?",
      file: "{{name}}, sauvegarde du {{date}}",
      counts: "Articles\u00a0: {{items}}. Ventes\u00a0: {{sales}}.",
      safety:
        "Vos données actuelles restent sur cet appareil en copie de sécurité. Les paniers en cours sont supprimés.",
      unsent:
        "Ventes non envoyées\u00a0: {{unsent}}. Celles qui ne sont pas dans ce fichier ne seront jamais envoyées. Connectez-vous d’abord.",
      helping: "Vous quitterez la session de partage où vous aidez.",
      action: "Remplacer",
    },
    copies: {
      title: "Copies de sécurité",
      before: "Avant la restauration du {{date}}",
      restore: "Rétablir",
      save: "Enregistrer la copie du {{date}} dans un fichier",
    },
    move: {
      title: "Nouveau téléphone",
      body: "Après avoir restauré la sauvegarde d’un autre téléphone, transférez ici sa page de réservation et ses crédits. Une connexion est nécessaire.",
      action: "Transférer ici",
      confirmTitle: "Transférer ici la page de réservation et les crédits\u00a0?",
      confirmBody: "L’autre téléphone perdra sa page de réservation, le partage et ses crédits.",
      done: "Transfert effectué",
    },
  },
  errors: {
    backupForeign: "Ce n’est pas une sauvegarde Booth Register. Choisissez le fichier .json exporté, en UTF-8.",
    backupNewer: "Ce fichier vient d’une version plus récente. Mettez d’abord l’application à jour.",
    backupTooLarge: "La sauvegarde dépasse la limite de {{max}} Mo.",
    backupTruncated: "Le fichier est tronqué. Copiez-le ou téléchargez-le de nouveau.",
    backupMalformed: "Le fichier est endommagé ou n’est pas enregistré en UTF-8.",
    backupIncomplete: "La partie «\u00a0{{section}}\u00a0» du fichier est absente ou incorrecte.",
    backupValue: "L’entrée {{number}} de «\u00a0{{section}}\u00a0» a un champ «\u00a0{{field}}\u00a0» incorrect.",
    backupSums: "Les montants ou la date de la vente {{number}} ne concordent pas.",
    backupDuplicate: "L’entrée {{number}} de «\u00a0{{section}}\u00a0» est en double.",
    backupReference:
      "Dans l’entrée {{number}} de «\u00a0{{section}}\u00a0», «\u00a0{{field}}\u00a0» renvoie à une donnée absente du fichier.",
  },
};
