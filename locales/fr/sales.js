export default {
  "sales": {
    "emptyTitle": "Aucune vente pour l’instant",
    "emptyBody": "Les ventes validées en caisse s’affichent ici.",
    "circle": "Cercle affiché",
    "helping": "Ventes encaissées pour {{name}}. Elles ne comptent ni dans vos totaux, ni dans votre CSV, ni dans votre bilan.",
    "unit": "Période des totaux",
    "units": {
      "day": "Par jour",
      "month": "Par mois"
    },
    "patterns": {
      "day": "DD/MM",
      "month": "MM/YY",
      "monthLong": "MMM YYYY"
    },
    "earlier": "Plus ancien",
    "later": "Plus récent",
    "unsent": "Non envoyée",
    "sent": "Envoyée",
    "voided": "Annulée",
    "void": "Annuler la vente de {{total}} du {{time}}",
    "export": "Exporter en CSV",
    "exporting": "Création du CSV…",
    "csv": {
      "date": "Date",
      "time": "Heure (Japon)",
      "saleId": "ID de vente",
      "event": "Événement",
      "method": "Paiement",
      "taxMode": "Mode de taxe",
      "item": "Article",
      "unitPrice": "Prix unitaire",
      "qty": "Quantité",
      "amount": "Montant",
      "consignment": "Dépôt-vente",
      "taxRate": "Taux (%)",
      "tax": "Taxe",
      "subtotal": "Sous-total",
      "total": "Total",
      "consigned": "Dont dépôt-vente",
      "received": "Reçu",
      "change": "Rendu",
      "memo": "Note",
      "included": "TTC",
      "excluded": "HT",
      "yes": "Oui",
      "no": "Non"
    }
  }
};
