export default {
  listing: {
    toggle: "Publier mon cercle",
    offHint: "Affiche les informations ci-dessous dans la recherche de l’appli sœur.",
    onHint: "Publié. Désactiver supprime la fiche du serveur.",
    space: "Numéro de stand",
    description: "Présentation du cercle",
    images: "Images du menu",
    imagesHint: "Jusqu’à {{max}}. Les données de localisation sont retirées.",
    addImage: "Ajouter une image",
    removeImage: "Retirer l’image {{n}}",
    update: "Mettre la fiche à jour",
    consentTitle: "Publier votre cercle dans l’appli sœur ?",
    consentBody:
      "Le nom du cercle, l’événement et sa date, le stand, la présentation et les images choisies sont conservés sur notre serveur et visibles de tous dans l’appli sœur. Ni le stock ni les ventes ne sont envoyés. Désactivez la fiche à tout moment pour la supprimer.",
    agree: "Accepter et publier",
    published: "Votre fiche est publiée",
    withdrawn: "La fiche est supprimée",
  },
};
